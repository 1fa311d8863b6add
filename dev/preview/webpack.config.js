const path = require('node:path');

const webpack = require('webpack');

const HOST = '127.0.0.1';
const PORT = 8080;
const ROOT = path.resolve(__dirname, '../..');

function serveDirectory(directory, publicPath) {
  return {directory: path.join(ROOT, directory), publicPath, watch: false};
}

module.exports = {
  mode: 'development',
  context: ROOT,
  entry: './dev/preview/index.tsx',
  output: {filename: 'preview.js'},
  devtool: 'cheap-module-source-map',
  stats: 'errors-warnings',
  infrastructureLogging: {level: 'warn'},
  resolve: {
    alias: {'@': path.join(ROOT, 'src'), 'react-native$': 'react-native-web'},
    // Libraries ship their browser implementations as .web files.
    extensions: ['.web.js', '.tsx', '.ts', '.js', '.mjs'],
  },
  module: {
    rules: [
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      {test: /\.png$/, type: 'asset/inline'},
      {
        // react-native-animatable, which react-native-modal uses, ships JSX.
        test: [/\.tsx?$/, /react-native-animatable.*\.js$/],
        loader: 'babel-loader',
        options: {
          configFile: false,
          presets: [
            [
              'module:@react-native/babel-preset',
              {disableImportExportTransform: true, enableBabelRuntime: false},
            ],
          ],
        },
      },
    ],
  },
  plugins: [new webpack.DefinePlugin({__DEV__: true})],
  devServer: {
    host: HOST,
    port: PORT,
    hot: false,
    static: [
      serveDirectory('dev/preview/public', '/'),
      serveDirectory('node_modules/maplibre-gl/dist', '/maplibre-gl'),
      serveDirectory(
        'node_modules/pretendard-std/dist/public/static',
        '/fonts',
      ),
    ],
    onListening: () => console.log(`Porthole preview: http://${HOST}:${PORT}`),
  },
};
