/** A formatted number and its unit, which screens draw at different sizes. */
export interface Quantity {
  value: string;
  unit?: string;
}

// Constructing an Intl.NumberFormat costs far more than using one.
const formatsByDecimals = new Map<number, Intl.NumberFormat>();

/** Formats `value` with thousands separators and exactly `decimals` decimals. */
export function formatNumber(value: number, decimals = 0): string {
  let numberFormat = formatsByDecimals.get(decimals);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat('en-GB', {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    formatsByDecimals.set(decimals, numberFormat);
  }
  // Rounding first makes ties round alike on both platforms, and `|| 0` turns -0 into 0.
  return numberFormat.format(Number(value.toFixed(decimals)) || 0);
}

export function joinQuantity({ value, unit }: Quantity): string {
  return unit ? `${value} ${unit}` : value;
}

/** Example: `1 trip`, `1,200 trips`. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
