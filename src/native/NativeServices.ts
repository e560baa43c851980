import type { ComponentType } from 'react';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

/** A value that the platform's FormData accepts as a file. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export interface ResizedPhoto {
  uri: string;
  file: UploadFile;
}

export interface PhotoService {
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Returns the URIs of the selected photos, or none if the user cancels. */
  pickPhotos(maxPhotoCount: number): Promise<string[]>;
  /** Encodes as JPEG and never enlarges. */
  resizePhoto(uri: string, longEdgePixels: number): Promise<ResizedPhoto>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm, with no time zone. */
  value: string;
  minimumDate?: string;
  onChange: (value: string) => void;
}

export interface BarChartProps {
  /** A null value is a gap. */
  bars: { label: string; accessibilityLabel: string; value: number | null }[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Everything that needs native code which a browser or a test does not have. */
export interface NativeServices {
  storage: KeyValueStorage;
  photos: PhotoService;
  /** Calls the listener with the current state and on each change. Returns an unsubscribe function. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  BarChart: ComponentType<BarChartProps>;
}
