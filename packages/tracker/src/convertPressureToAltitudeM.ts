const SEA_LEVEL_PRESSURE_HPA = 1013.25;
/** Sea-level temperature divided by the lapse rate: 288.15 K / 0.0065 K/m. */
const TEMPERATURE_HEIGHT_M = 44330.77;
/** R × L / (g × M) of the barometric formula. */
const PRESSURE_EXPONENT = 0.190263;

/** Returns the altitude at which the International Standard Atmosphere has `pressureHPa`. */
export function convertPressureToAltitudeM(pressureHPa: number): number {
  return TEMPERATURE_HEIGHT_M * (1 - (pressureHPa / SEA_LEVEL_PRESSURE_HPA) ** PRESSURE_EXPONENT);
}
