export function computeDotProduct(
  first: Float32Array,
  second: Float32Array
): number {
  let sum = 0
  for (let index = 0; index < first.length; index++) {
    sum += (first[index] ?? 0) * (second[index] ?? 0)
  }
  return sum
}

/** Returns `vector` at unit length. Throws when it has no direction. */
export function normalizeVector(vector: Float32Array): Float32Array {
  const length = Math.sqrt(computeDotProduct(vector, vector))
  if (length === 0 || !Number.isFinite(length)) {
    throw new Error(`Cannot normalise a vector of length ${length}`)
  }
  return vector.map((value) => value / length)
}
