export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileSaver {
  /** Asks the user for a directory and writes `file` there, never over an existing file. */
  saveFile(file: TextFile): Promise<'saved' | 'cancelled'>;
}
