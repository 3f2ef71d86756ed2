import type { Units } from '../storage/Settings';

/** Shown for a value that is unknown. */
export const NO_VALUE = '–';

export const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;

interface LengthUnit {
  symbol: string;
  lengthM: number;
}

const UNIT_SYSTEMS: Record<Units, { short: LengthUnit; long: LengthUnit; speedSymbol: string }> = {
  metric: {
    short: { symbol: 'm', lengthM: 1 },
    long: { symbol: 'km', lengthM: 1000 },
    speedSymbol: 'km/h',
  },
  imperial: {
    short: { symbol: 'ft', lengthM: METERS_PER_FOOT },
    long: { symbol: 'mi', lengthM: METERS_PER_MILE },
    speedSymbol: 'mph',
  },
};

/** Formats SI values in the user's units and locale. Null becomes a dash. */
export class UnitFormatter {
  /** Meters or feet. */
  readonly shortUnit: LengthUnit;
  /** Kilometers or miles. */
  readonly longUnit: LengthUnit;

  /** Indexed by the number of fraction digits. */
  private readonly numberFormats: Intl.NumberFormat[] = [];

  constructor(
    readonly units: Units,
    readonly locale: string,
  ) {
    this.shortUnit = UNIT_SYSTEMS[units].short;
    this.longUnit = UNIT_SYSTEMS[units].long;
  }

  formatNumber(value: number, fractionDigits: number = 0): string {
    const numberFormat = (this.numberFormats[fractionDigits] ??= new Intl.NumberFormat(
      this.locale,
      {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      },
    ));
    // Without this, -0.2 would be formatted as "-0".
    const roundsToZero = Math.abs(value) < 0.5 / 10 ** fractionDigits;
    return numberFormat.format(roundsToZero ? 0 : value);
  }

  /** `1 point` or `1,250 points`. The plural of `noun` must end in "s". */
  formatCount(count: number, noun: string): string {
    return `${this.formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
  }

  /** `{ route: 1, waypoint: 0 }` gives `['1 route']`. */
  formatNonZeroCounts(countsByNoun: Record<string, number>): string[] {
    return Object.entries(countsByNoun)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => this.formatCount(count, noun));
  }

  /** For altitudes, climbs and accuracies: `1,250 m`. */
  formatAltitude(lengthM: number | null, fractionDigits: number = 0): string {
    if (lengthM === null) return NO_VALUE;
    return `${this.formatNumber(lengthM / this.shortUnit.lengthM, fractionDigits)} ${this.shortUnit.symbol}`;
  }

  /** `+12 m`, `-12 m` or `0 m`. */
  formatAltitudeChange(changeM: number | null): string {
    const isPositive = changeM !== null && Math.round(changeM / this.shortUnit.lengthM) > 0;
    return (isPositive ? '+' : '') + this.formatAltitude(changeM);
  }

  /** `850 m`, `1.25 km`, `12.5 km` or `125 km`. */
  formatDistance(distanceM: number | null): string {
    if (distanceM === null || Math.round(distanceM / this.shortUnit.lengthM) < 1000) {
      return this.formatAltitude(distanceM);
    }
    const distance = distanceM / this.longUnit.lengthM;
    const fractionDigits = distance < 10 ? 2 : distance < 100 ? 1 : 0;
    return `${this.formatNumber(distance, fractionDigits)} ${this.longUnit.symbol}`;
  }

  formatSpeed(speedMps: number | null): string {
    if (speedMps === null) return NO_VALUE;
    const speed = (speedMps * 3600) / this.longUnit.lengthM;
    return `${this.formatNumber(speed, 1)} ${UNIT_SYSTEMS[this.units].speedSymbol}`;
  }

  /** Minutes and seconds per kilometer or mile: `14:05 /km`. */
  formatPace(distanceM: number, durationMs: number): string {
    if (distanceM < 1 || durationMs <= 0) return NO_VALUE;
    const paceS = Math.round((durationMs / 1000) * (this.longUnit.lengthM / distanceM));
    const seconds = String(paceS % 60).padStart(2, '0');
    return `${Math.floor(paceS / 60)}:${seconds} /${this.longUnit.symbol}`;
  }
}
