/** Downloads a CSV file. */
export async function shareCsv(fileName: string, csv: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A browser keeps no copy of a download. */
export function deleteSharedFiles(): void {}
