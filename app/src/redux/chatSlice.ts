import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SharedItem } from '@social-commerce/domain/chat/schemas';

import type { KeptFile } from '@/api/keptFile';

export interface ChatDraft {
  text?: string;
  photo?: KeptFile;
  shared?: SharedItem;
}

/** A message that the server has not yet acknowledged. */
export interface QueuedMessage extends ChatDraft {
  clientId: string;
  threadId: string;
  /** Why the server refused it. It then waits for the member, and holds up no other. */
  problem?: string;
}

interface ChatState {
  drafts: Record<string, ChatDraft>;
  outbox: QueuedMessage[];
}

const initialState: ChatState = { drafts: {}, outbox: [] };

const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    chatDraftChanged(state, { payload }: PayloadAction<{ threadId: string; change: ChatDraft }>): void {
      const draft = { ...state.drafts[payload.threadId], ...payload.change };
      if (draft.text || draft.photo || draft.shared) state.drafts[payload.threadId] = draft;
      else delete state.drafts[payload.threadId];
    },
    chatDraftCleared(state, { payload: threadId }: PayloadAction<string>): void {
      delete state.drafts[threadId];
    },
    messageQueued(state, { payload }: PayloadAction<QueuedMessage>): void {
      state.outbox.push(payload);
    },
    messageRefused(state, { payload }: PayloadAction<{ clientId: string; problem: string }>): void {
      const queued = state.outbox.find(({ clientId }) => clientId === payload.clientId);
      if (queued) queued.problem = payload.problem;
    },
    messageRetried(state, { payload }: PayloadAction<string>): void {
      delete state.outbox.find(({ clientId }) => clientId === payload)?.problem;
    },
    messageDequeued(state, { payload }: PayloadAction<string>): void {
      state.outbox = state.outbox.filter(({ clientId }) => clientId !== payload);
    },
  },
});

export const {
  chatDraftChanged,
  chatDraftCleared,
  messageQueued,
  messageRefused,
  messageRetried,
  messageDequeued,
} = chatSlice.actions;
export const chatReducer = chatSlice.reducer;
