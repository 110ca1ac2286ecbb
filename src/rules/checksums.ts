const MPAN_WEIGHTS = [3, 5, 7, 13, 17, 19, 23, 29, 31, 37, 41, 43];
const NUBAN_WEIGHTS = [3, 7, 3];
const VIN_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
/** A character's place here, modulo 10, is its value in a VIN. */
const VIN_VALUES = "0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ";

/** The weights repeat when there are more characters than weights. */
function weightedSum(
  text: string,
  weights: readonly number[],
  valueOf: (character: string) => number = Number,
): number {
  return Array.from(text, valueOf).reduce(
    (sum, value, index) => sum + value * (weights[index % weights.length] ?? 0),
    0,
  );
}

export function passesLuhn(digits: string): boolean {
  let sum = 0;
  for (let fromEnd = 0; fromEnd < digits.length; fromEnd += 1) {
    const digit = Number(digits[digits.length - 1 - fromEnd]);
    const value = fromEnd % 2 === 1 ? digit * 2 : digit;
    sum += value > 9 ? value - 9 : value;
  }
  return sum % 10 === 0;
}

/** A ten-digit Nigerian account, given its bank's three-digit code. */
export function passesNuban(bankCode: string, account: string): boolean {
  const sum = weightedSum(bankCode + account.slice(0, 9), NUBAN_WEIGHTS);
  return (sum + Number(account[9])) % 10 === 0;
}

/** The 13-digit core of a UK electricity supply number. */
export function passesMpan(core: string): boolean {
  const sum = weightedSum(core.slice(0, 12), MPAN_WEIGHTS);
  return (sum % 11) % 10 === Number(core[12]);
}

/** The ninth character, which only North American VINs must get right. */
export function passesVin(vin: string): boolean {
  const sum = weightedSum(
    vin,
    VIN_WEIGHTS,
    (character) => VIN_VALUES.indexOf(character) % 10,
  );
  return "0123456789X"[sum % 11] === vin[8];
}
