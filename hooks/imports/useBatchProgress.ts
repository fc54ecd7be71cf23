import { chunk } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import { useState } from 'react';

interface BatchProgress {
  /** From 0 to 1. */
  progress: number;
  processBatches<T>(
    items: T[],
    batchSize: number,
    processBatch: (batch: T[]) => Promise<void>
  ): Promise<void>;
}

export function useBatchProgress(): BatchProgress {
  const [progress, setProgress] = useState(0);
  return {
    progress,
    async processBatches(items, batchSize, processBatch) {
      const batches = chunk(items, batchSize);
      for (const [index, batch] of batches.entries()) {
        setProgress(index / batches.length);
        // Yields to the event loop, so that the progress bar is drawn.
        await delay(0);
        await processBatch(batch);
      }
    },
  };
}
