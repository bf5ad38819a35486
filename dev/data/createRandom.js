/** Returns a deterministic source of numbers and UUIDs. The generator is Mulberry32. */
export function createRandom(seed) {
  let state = seed;

  function getUint32() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return (bits ^ (bits >>> 14)) >>> 0;
  }

  const getNumber = (min, max) => min + (getUint32() / 2 ** 32) * (max - min);
  const getHex = () => getUint32().toString(16).padStart(8, '0');

  return {
    getNumber,

    /** Returns value changed by at most the fraction maxDeviation. */
    addNoise: (value, maxDeviation) => value * getNumber(1 - maxDeviation, 1 + maxDeviation),

    createId() {
      const hex = getHex() + getHex() + getHex() + getHex();
      const version = `4${hex.slice(13, 16)}`;
      const variant = `8${hex.slice(17, 20)}`;
      return [hex.slice(0, 8), hex.slice(8, 12), version, variant, hex.slice(20)].join('-');
    },
  };
}
