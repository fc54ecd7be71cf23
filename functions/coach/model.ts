export interface ChatMessage {
  role: 'system' | 'user';
  content: string;
}

export interface CoachModel {
  completeChat(messages: ChatMessage[]): Promise<string>;
}
