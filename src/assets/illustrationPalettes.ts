import {MAP_PALETTES} from '@/map/style/palette';
import type {ColorScheme} from '@/models/ColorScheme';
import type {BaseLayer} from '@/models/Settings';

export interface IllustrationPalette {
  land: string;
  water: string;
  park: string;
  building: string;
  street: string;
  mainRoad: string;
  mainRoadCasing?: string;
  contour?: string;
}

type SchemePalettes = Record<ColorScheme, IllustrationPalette>;

export const ACTIVE_PALETTES: SchemePalettes = {
  light: {
    land: '#E9F1FE',
    water: '#B5D6F7',
    park: '#D0EACB',
    building: '#DCE7FA',
    street: '#FFFFFF',
    mainRoad: '#FFFFFF',
  },
  dark: {
    land: '#14233D',
    water: '#123A66',
    park: '#1B3A30',
    building: '#192B49',
    street: '#283B5E',
    mainRoad: '#2E446B',
  },
};

export const INACTIVE_PALETTES: SchemePalettes = {
  light: {
    land: '#EFF0F3',
    water: '#D3D6DC',
    park: '#E1E3E8',
    building: '#E7E9ED',
    street: '#FFFFFF',
    mainRoad: '#FFFFFF',
  },
  dark: {
    land: '#1A1D24',
    water: '#262A33',
    park: '#22262E',
    building: '#1F232B',
    street: '#2E333F',
    mainRoad: '#343A47',
  },
};

const TERRAIN_PALETTES: SchemePalettes = {
  light: {
    land: '#E3EDCB',
    water: '#A9D3F5',
    park: '#C4DEA9',
    building: '#DCE3C2',
    street: '#FBFCF4',
    mainRoad: '#FDE8B0',
    mainRoadCasing: '#E8C97F',
    contour: '#AFA578',
  },
  dark: {
    land: '#232D21',
    water: '#12304A',
    park: '#1F3A27',
    building: '#293425',
    street: '#3B4638',
    mainRoad: '#5B6577',
    contour: '#66704C',
  },
};

const SATELLITE_PALETTE: IllustrationPalette = {
  land: '#46513A',
  water: '#1B3A47',
  park: '#2C4526',
  building: '#8C877A',
  street: '#6E6E68',
  mainRoad: '#55575A',
  mainRoadCasing: '#8F8E86',
};

export function getLayerPalette(
  baseLayer: BaseLayer,
  colorScheme: ColorScheme,
): IllustrationPalette {
  if (baseLayer === 'satellite') {
    return SATELLITE_PALETTE;
  }
  if (baseLayer === 'terrain') {
    return TERRAIN_PALETTES[colorScheme];
  }
  const {land, water, park, building, street, mainRoad} =
    MAP_PALETTES[colorScheme];
  return {
    land,
    water,
    park,
    building: building.fill,
    street: street.fill,
    mainRoad: mainRoad.fill,
    mainRoadCasing: mainRoad.casing,
  };
}
