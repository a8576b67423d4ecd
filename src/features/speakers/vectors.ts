// Index loops, because callbacks are several times slower without a JIT.

export function computeDotProduct(
  first: Float32Array,
  second: Float32Array
): number {
  if (first.length !== second.length) {
    throw new Error(
      `Vector dimensions differ: ${first.length} and ${second.length}`
    )
  }
  let sum = 0
  for (let index = 0; index < first.length; index++) {
    sum += (first[index] ?? 0) * (second[index] ?? 0)
  }
  return sum
}

/** Returns `base + scale * addend`. */
export function addScaledVector(
  base: Float32Array,
  addend: Float32Array,
  scale: number
): Float32Array {
  const result = new Float32Array(base.length)
  for (let index = 0; index < base.length; index++) {
    result[index] = (base[index] ?? 0) + scale * (addend[index] ?? 0)
  }
  return result
}
