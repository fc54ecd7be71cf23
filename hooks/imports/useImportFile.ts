import { useState } from 'react';
import { useAction, type Action } from '@/hooks/core/useAction';
import { pickImportFile } from '@/utility/pickImportFile';

interface ImportFile<Content> {
  name: string;
  content: Content;
}

interface ImportFileState<Content> {
  file: ImportFile<Content> | null;
  pickFile: Action<void, void>;
  clearFile(): void;
}

/** Lets the user pick a file. A refusal by `parseText` becomes the error of `pickFile`. */
export function useImportFile<Content>(
  parseText: (text: string) => Promise<Content>
): ImportFileState<Content> {
  const [file, setFile] = useState<ImportFile<Content> | null>(null);
  const pickFile = useAction(async () => {
    const pickedFile = await pickImportFile();
    if (pickedFile) setFile({ name: pickedFile.name, content: await parseText(pickedFile.text) });
  });
  return { file, pickFile, clearFile: () => setFile(null) };
}
