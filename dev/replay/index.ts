import {readFileSync} from 'node:fs';
import {parseArgs} from 'node:util';

import {runCommand} from '../../scripts/runCommand';
import {parseSettingsOption} from './parseSettingsOption';
import {parseTrack} from './parseTrack';
import {replayTrack} from './replayTrack';

const USAGE = `Usage: npm run --silent replay-track -- TRACK.jsonl [--settings '{"speedUnit":"kn"}']`;

runCommand(() => {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {settings: {type: 'string', default: '{}'}},
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const settings = parseSettingsOption(values.settings);
  const fixes = parseTrack(readFileSync(positionals[0], 'utf8'));
  replayTrack(fixes, settings, line => console.log(JSON.stringify(line)));
});
