interface TypedArrayConstructor<TypedArray> {
  BYTES_PER_ELEMENT: number;
  prototype: TypedArray;
  new (buffer: SharedArrayBuffer): NoInfer<TypedArray>;
}

/** Creates a typed array that worker threads receive by reference. */
export function createSharedArray<TypedArray>(
  ArrayType: TypedArrayConstructor<TypedArray>,
  length: number,
): TypedArray {
  return new ArrayType(
    new SharedArrayBuffer(length * ArrayType.BYTES_PER_ELEMENT),
  );
}
