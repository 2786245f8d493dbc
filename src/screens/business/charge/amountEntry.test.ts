import { addPrice, applyKey, findAmountError, type KeypadKey } from './amountEntry';

function typeKeys(keys: KeypadKey[], entry = { cents: 0, isTyped: false }) {
  return keys.reduce(applyKey, entry);
}

describe('applyKey', () => {
  it.each<[KeypadKey[], number]>([
    [['4', '2', '00'], 4200],
    [['0', '00', '5'], 5],
    [['1', '2', '5', 'delete'], 12],
    [['1', '2', '5', 'clear'], 0],
    [['1', '00', '00', '00'], 1_000_000],
  ])('reads %j as %i cents', (keys, expectedCents) => {
    expect(typeKeys(keys).cents).toBe(expectedCents);
  });

  it('replaces an amount that came from services', () => {
    expect(typeKeys(['2', '5', '00'], { cents: 2800, isTyped: false }).cents).toBe(2500);
  });

  it('refuses a digit that would exceed the limit', () => {
    expect(typeKeys(['1', '00', '00', '0', '1'])).toEqual({
      cents: 100_000,
      isTyped: true,
      errorMessage: 'A charge can be up to $10,000.',
    });
  });
});

describe('addPrice', () => {
  it('adds to a typed amount', () => {
    expect(addPrice({ cents: 500, isTyped: true }, 2800).cents).toBe(3300);
  });

  it('stops at zero', () => {
    expect(addPrice({ cents: 2500, isTyped: true }, -2800).cents).toBe(0);
  });
});

describe('findAmountError', () => {
  it.each([
    [0, 'Enter an amount first.'],
    [1, undefined],
    [1_000_000, undefined],
    [1_000_001, 'A charge can be up to $10,000.'],
  ])('for %i cents returns %s', (cents, expectedMessage) => {
    expect(findAmountError(cents)).toBe(expectedMessage);
  });
});
