const quoteByte = 0x22;
const lineFeedByte = 0x0a;

/**
 * Returns a function that takes the consecutive chunks of a UTF-8 CSV file and returns the number
 * of complete records so far. A line break inside quotes does not end a record.
 */
export function createRecordCounter(): (chunk: Uint8Array) => number {
  let recordCount = 0;
  let isQuoted = false;
  return (chunk) => {
    for (let index = 0; index < chunk.length; index += 1) {
      if (chunk[index] === quoteByte) isQuoted = !isQuoted;
      else if (chunk[index] === lineFeedByte && !isQuoted) recordCount += 1;
    }
    return recordCount;
  };
}
