export interface MessageDraft {
  title: string;
  phone: string;
  message: string;
}

export interface BookingRequest {
  clientId: string;
  procedureIds: string[];
}

/** The screen owns the sheets that these open, because list rows are recycled. */
export interface ClientListActions {
  openClient(clientId: string): void;
  bookClient(request: BookingRequest): void;
  composeMessage(draft: MessageDraft): void;
  dismissDueBack(clientId: string): void;
}
