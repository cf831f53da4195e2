import { createStore, type StoreApi } from 'zustand/vanilla';

import { UNDO_WINDOW_MS } from '../services/sync/HomeEditor';
import type { IconName } from '../styles/appearance';

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarMessage {
  id: number;
  text: string;
  actions: SnackbarAction[];
  expiresAtMs: number;
}

export interface ConfirmationRequest {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  /** The default is "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface FeedbackActions {
  /** Replaces the current snackbar. It shows for the length of the undo window. */
  showSnackbar: (text: string, actions?: SnackbarAction[]) => void;
  hideSnackbar: () => void;
  /** Opens a dialog, and resolves to whether the user confirmed. */
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}

export interface FeedbackState extends FeedbackActions {
  snackbar: SnackbarMessage | null;
  confirmation: (ConfirmationRequest & { onAnswer: (isConfirmed: boolean) => void }) | null;
}

export function createFeedbackStore(): StoreApi<FeedbackState> {
  let snackbarCount = 0;
  return createStore<FeedbackState>((setState, getState) => ({
    snackbar: null,
    confirmation: null,
    showSnackbar: (text, actions = []) =>
      setState({
        snackbar: { id: ++snackbarCount, text, actions, expiresAtMs: Date.now() + UNDO_WINDOW_MS },
      }),
    hideSnackbar: () => setState({ snackbar: null }),
    requestConfirmation: (request) =>
      new Promise((resolve) => {
        getState().confirmation?.onAnswer(false);
        const onAnswer = (isConfirmed: boolean): void => {
          setState({ confirmation: null });
          resolve(isConfirmed);
        };
        setState({ confirmation: { ...request, onAnswer } });
      }),
  }));
}
