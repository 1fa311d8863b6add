import type {BaseLayer} from './Settings';

export type MapSourceId = BaseLayer | 'traffic';

export interface MapConfiguration {
  /** A TileJSON URL or, for a raster source, a `{z}/{x}/{y}` template. */
  sourceUrls: Record<MapSourceId, string | null>;
  glyphsUrl: string | null;
  attribution: string;
}

/** Build configuration. An unset variable is `null`. */
export interface Configuration {
  map: MapConfiguration;
  licensePublicKey: string | null;
  revokedLicenseIds: string[];
  checkoutUrl: string | null;
  supportEmail: string | null;
}
