import type {Configuration} from '@/models/Configuration';

/** The credit that the OpenMapTiles schema and its data require. */
const DEFAULT_ATTRIBUTION = '© OpenMapTiles © OpenStreetMap';

export type Environment = Record<string, string | undefined>;

export function parseConfiguration(environment: Environment): Configuration {
  function readText(name: string): string | null {
    return environment[name]?.trim() || null;
  }

  function readMapUrl(name: string): string | null {
    const apiKey = encodeURIComponent(readText('MAP_API_KEY') ?? '');
    return readText(name)?.replaceAll('{key}', apiKey) ?? null;
  }

  return {
    map: {
      sourceUrls: {
        normal: readMapUrl('MAP_NORMAL_URL'),
        terrain: readMapUrl('MAP_TERRAIN_URL'),
        satellite: readMapUrl('MAP_SATELLITE_URL'),
        traffic: readMapUrl('MAP_TRAFFIC_URL'),
      },
      glyphsUrl: readMapUrl('MAP_GLYPHS_URL'),
      attribution: readText('MAP_ATTRIBUTION') ?? DEFAULT_ATTRIBUTION,
    },
    licensePublicKey: readText('LICENSE_PUBLIC_KEY'),
    revokedLicenseIds:
      readText('REVOKED_LICENSE_IDS')?.match(/[^\s,;]+/g) ?? [],
    checkoutUrl: readText('CHECKOUT_URL'),
    supportEmail: readText('SUPPORT_EMAIL'),
  };
}
