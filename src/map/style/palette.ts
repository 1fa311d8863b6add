import type {ColorScheme} from '@/models/ColorScheme';

export interface CasedColors {
  fill: string;
  casing: string;
}

export interface MapPalette {
  land: string;
  park: string;
  wood: string;
  water: string;
  building: CasedColors;
  /** Motorways and trunk roads. */
  motorway: CasedColors;
  /** Primary and secondary roads. */
  mainRoad: CasedColors;
  /** Tertiary and minor roads. */
  street: CasedColors;
  serviceRoad: CasedColors;
  path: string;
  rail: string;
  boundary: string;
  label: {
    road: string;
    place: string;
    park: string;
    water: string;
    halo: string;
  };
}

export const MAP_PALETTES: Record<ColorScheme, MapPalette> = {
  light: {
    land: '#F3F2EE',
    park: '#CFE8C4',
    wood: '#C0E0B3',
    water: '#A9D3F5',
    building: {fill: '#E5E3DC', casing: '#D2CFC6'},
    motorway: {fill: '#FBD184', casing: '#E0AE55'},
    mainRoad: {fill: '#FDE8B0', casing: '#E8C97F'},
    street: {fill: '#FFFFFF', casing: '#D3D1CA'},
    serviceRoad: {fill: '#FFFFFF', casing: '#E0DED7'},
    path: '#A89F8C',
    rail: '#CFCDC8',
    boundary: '#A3A0B2',
    label: {
      road: '#4A4231',
      place: '#555B66',
      park: '#3E7443',
      water: '#3670A5',
      halo: '#FFFFFF',
    },
  },
  dark: {
    land: '#1B1F27',
    park: '#1C3328',
    wood: '#1D3A2B',
    water: '#12304A',
    building: {fill: '#262C37', casing: '#303744'},
    motorway: {fill: '#737F96', casing: '#161A21'},
    mainRoad: {fill: '#5B6577', casing: '#161A21'},
    street: {fill: '#39414F', casing: '#161A21'},
    serviceRoad: {fill: '#2E3541', casing: '#1B1F27'},
    path: '#6B7482',
    rail: '#333A47',
    boundary: '#69708A',
    label: {
      road: '#EEF1F6',
      place: '#B4BDCC',
      park: '#7DBB93',
      water: '#74A9D8',
      halo: '#1B1F27',
    },
  },
};

/** Imagery is dark and detailed in both color schemes, so its labels are brighter. */
export const SATELLITE_PALETTE: MapPalette = {
  ...MAP_PALETTES.dark,
  boundary: '#E4E7EE',
  label: {
    road: '#FFFFFF',
    place: '#FFFFFF',
    park: '#D3F2C9',
    water: '#C4E2FB',
    halo: '#1B1F27',
  },
};
