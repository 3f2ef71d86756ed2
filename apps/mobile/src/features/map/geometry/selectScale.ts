import type { UnitFormatter } from '../../../ui/UnitFormatter';

const MAX_SCALE_WIDTH_PT = 100;

export type ScaleUnits = Pick<UnitFormatter, 'shortUnit' | 'longUnit'>;

interface Scale {
  /** 1, 2 or 5 times a power of ten. */
  unitCount: number;
  unitSymbol: string;
  widthPt: number;
}

/** Returns the round distance that the scale bar and one grid cell span. */
export function selectScale(metersPerPt: number, { shortUnit, longUnit }: ScaleUnits): Scale {
  'worklet';
  const maxLengthM = metersPerPt * MAX_SCALE_WIDTH_PT;
  const unit = maxLengthM >= longUnit.lengthM ? longUnit : shortUnit;
  const maxUnitCount = maxLengthM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxUnitCount));
  const unitCount = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxUnitCount) ?? 1);
  return { unitCount, unitSymbol: unit.symbol, widthPt: (unitCount * unit.lengthM) / metersPerPt };
}
