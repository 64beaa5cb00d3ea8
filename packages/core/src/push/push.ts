export type PushPermission = 'granted' | 'denied';

export interface PushMessage {
  title: string;
  body: string;
}

/** All that the app needs from a push service. */
export interface Push {
  /** Asks the first time, and afterwards repeats what the system's settings say. */
  requestPermission(): Promise<PushPermission>;
  /** Names this phone, whoever is signed in on it. */
  getToken(): Promise<string>;
  /** Returns a function that stops listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

/** Raises a message on this phone. It is shown only while notifications are on. */
export type Notify = (message: PushMessage) => void;
