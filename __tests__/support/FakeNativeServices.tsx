import { act } from '@testing-library/react-native';
import { Pressable, TextInput } from 'react-native';
import type {
  BarChartProps,
  ConfirmationOptions,
  DateTimeInputProps,
  KeyValueStorage,
  NativeServices,
  PhotoService,
} from '../../src/native/NativeServices';

class FakeStorage implements KeyValueStorage {
  private readonly values = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  /** Returns all stored values as one string. */
  getContents(): string {
    return [...this.values.values()].join('\n');
  }
}

function FakeDateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

function FakeBarChart({ bars, onSelect }: BarChartProps) {
  return bars.map((bar, index) => (
    <Pressable
      key={bar.accessibilityLabel}
      aria-label={bar.accessibilityLabel}
      aria-valuetext={String(bar.value ?? 'gap')}
      onPress={() => onSelect(index)}
    />
  ));
}

/** By default the network is connected, and the user grants each permission and confirms each dialog. */
export class FakeNativeServices implements NativeServices {
  readonly storage = new FakeStorage();
  readonly DateTimeInput = FakeDateTimeInput;
  readonly BarChart = FakeBarChart;
  readonly requestConfirmation = jest.fn(
    async (_options: ConfirmationOptions) => true,
  );
  readonly photos: jest.Mocked<PhotoService> = {
    requestPermission: jest.fn().mockResolvedValue(true),
    openSettings: jest.fn().mockResolvedValue(undefined),
    pickPhotos: jest.fn().mockResolvedValue([]),
    resizePhoto: jest.fn(async (uri, _longEdgePixels) => ({
      uri,
      file: { uri, name: 'photo.jpg', type: 'image/jpeg' },
    })),
  };
  private isConnected = true;
  private readonly connectivityListeners = new Set<
    (isConnected: boolean) => void
  >();

  subscribeToConnectivity(listener: (isConnected: boolean) => void) {
    this.connectivityListeners.add(listener);
    listener(this.isConnected);
    return () => {
      this.connectivityListeners.delete(listener);
    };
  }

  setNetworkConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    act(() =>
      this.connectivityListeners.forEach(listener => listener(isConnected)),
    );
  }
}
