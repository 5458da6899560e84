/** Parses the value of the command-line option `--${optionName}`. */
export function parseDayCount(optionName: string, value = ''): number {
  if (!/^\d{1,5}$/.test(value)) {
    throw new Error(`expected --${optionName}=DAYS, a whole number from 0 to 99999`);
  }
  return Number(value);
}
