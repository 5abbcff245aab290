import type { KeyValueStorage, KinpactClient } from '@kinpact/sync'
import type { ComponentType } from 'react'

type Unsubscribe = () => void

export interface DevicePreferences {
  /** A BCP 47 tag, used for amounts and dates. */
  locale: string
  /** The ISO 4217 code of the phone's region, if it has one. */
  regionCurrency: string | null
  /** An IANA name. Undefined selects the runtime's time zone. */
  timeZone: string | undefined
  fontScale: number
}

export interface NetworkStatus {
  /** The report can be wrong, so it triggers a sync and never prevents one. */
  subscribeToReconnect(listener: () => void): Unsubscribe
}

/** Each method opens the share sheet. `fileName` includes its extension. */
export interface Sharing {
  shareText(message: string): Promise<void>
  shareJsonFile(file: { fileName: string; json: string }): Promise<void>
  sharePdfFile(file: { fileName: string; html: string }): Promise<void>
}

export interface Clipboard {
  readText(): Promise<string>
  writeText(text: string): Promise<void>
}

export type NotificationPermission = 'undetermined' | 'granted' | 'denied'

export interface LocalNotification {
  id: string
  title: string
  body: string
  /** Relative, so that a wrong device clock does not move the notification. */
  delaySeconds: number
  /** The round that a tap opens. */
  roundId: string
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<NotificationPermission>
  openSystemSettings(): Promise<void>
  listScheduledIds(): Promise<string[]>
  scheduleNotification(notification: LocalNotification): Promise<void>
  cancelNotification(id: string): Promise<void>
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (roundId: string) => void): Unsubscribe
}

export interface Haptics {
  playSuccess(): void
}

export interface ScreenProtection {
  /** Hides the app's content in the app switcher until the returned function is called. */
  protectScreen(): () => void
}

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  mode: 'date' | 'datetime'
  title: string
  initialDate: Date
  minimumDate?: Date
  maximumDate?: Date
  onConfirm(date: Date): void
  onCancel(): void
}

/** What an entry point hands to the app. */
export interface AppServices {
  appVersion: string
  client: KinpactClient
  storage: KeyValueStorage
  networkStatus: NetworkStatus
  sharing: Sharing
  clipboard: Clipboard
  notifications: Notifications
  haptics: Haptics
  screenProtection: ScreenProtection
  DatePicker: ComponentType<DatePickerProps>
  useDevicePreferences(): DevicePreferences
}
