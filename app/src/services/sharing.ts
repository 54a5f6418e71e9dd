export interface ShareSheet {
  shareText(message: string): Promise<void>;
  shareCalendarFile(contents: string): Promise<void>;
}
