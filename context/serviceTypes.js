// The app reaches the phone only through these services. device/ implements them with native
// modules, and dev/ with fakes for the tests and the preview.

/**
 * @typedef {object} Services
 * @property {import('../db/createDatabase').Database} database Added once the diary is open.
 * @property {(name: string) => Promise<import('../db/createDatabase').Connection>} openConnection
 * @property {(name: string) => Promise<void>} deleteDatabase Deletes a closed database and its
 *   journal files. Does nothing when the database does not exist.
 * @property {() => string} createId Returns a random UUID.
 * @property {{getNow: () => Date, getTimeZone: () => string}} clock
 * @property {{getLocale: () => Locale}} locale
 * @property {Lifecycle} lifecycle
 * @property {{version: string}} appInfo
 * @property {{setColorScheme: (scheme: 'system' | 'light' | 'dark') => void}} appearance Sets the
 *   theme of native dialogs, pickers and the keyboard.
 * @property {{hide: () => void}} splashScreen
 * @property {{signalSelection: () => void, signalSuccess: () => void}} haptics
 * @property {{choose: (dialog: Dialog) => Promise<string | null>}} dialogs Resolves with the id of
 *   the pressed button, or null when the dialog is dismissed.
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker Open while mounted.
 * @property {import('react').ComponentType<{uri: string, label: string, onError: (error) => void,
 *   style: object}>} VideoPlayer Plays while mounted.
 * @property {SystemSettings} systemSettings
 * @property {Files} files
 * @property {Documents} documents
 * @property {Cipher} cipher
 * @property {ShareSheet} shareSheet
 * @property {Printer} printer
 * @property {PhotoPicker} photoPicker
 * @property {SecureStorage} secureStorage
 * @property {Connectivity} connectivity
 * @property {ReturnType<typeof import('../api/createResearchApi').createResearchApi>} researchApi
 * @property {Notifier} notifier
 * @property {Authenticator} authenticator
 * @property {{setEnabled: (isEnabled: boolean) => Promise<void>}} screenPrivacy Hides the app's
 *   content in the app switcher.
 */

/** @typedef {() => void} Unsubscribe */
/** @typedef {'granted' | 'undetermined' | 'denied'} Permission */

/**
 * @typedef {object} Locale
 * @property {string} languageCode
 * @property {string | null} regionCode
 * @property {boolean} uses24HourClock
 * @property {number} firstWeekday ISO weekday: Monday is 1.
 */

/**
 * @typedef {object} Lifecycle
 * @property {(listener: (state: 'active' | 'inactive' | 'background') => void) => Unsubscribe} subscribe
 * @property {() => boolean} isSystemUiOpen True while a camera, picker or share sheet that the app
 *   opened is showing. Android reports 'background' during that time.
 */

/**
 * @typedef {object} Dialog
 * @property {string} title
 * @property {string} [message]
 * @property {{id: string, label: string, style?: 'cancel' | 'destructive'}[]} buttons At most 3.
 */

/**
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} value YYYY-MM-DD or HH:mm.
 * @property {string} [maximumDate]
 * @property {string} title
 * @property {(value: string) => void} onConfirm
 * @property {() => void} onCancel
 */

/**
 * @typedef {object} SystemSettings
 * @property {() => Promise<void>} openAppSettings
 * @property {boolean} hasExactAlarmSetting True on Android 12 and later.
 * @property {() => Promise<void>} openExactAlarmSettings
 */

/**
 * The app's own files. Store names, never URIs: the iOS container path changes on update.
 * Every write replaces an existing file.
 * @typedef {'photos' | 'exports' | 'videos'} DirectoryName
 * @typedef {object} Files
 * @property {(directory: DirectoryName, name: string) => string} getUri
 * @property {(directory: DirectoryName, name: string, text: string) => Promise<string>} writeText
 * @property {(directory: DirectoryName, name: string) => Promise<Uint8Array>} readBytes
 * @property {(directory: DirectoryName, name: string) => Promise<string>} createFile
 * @property {(sourceUri: string, directory: DirectoryName, name: string) => Promise<string>} importFile
 *   Moves the file at sourceUri.
 * @property {(url: string, directory: DirectoryName, name: string) => Promise<string>} download
 *   The file exists only after a complete download.
 * @property {(directory: DirectoryName, name: string) => Promise<boolean>} exists
 * @property {(directory: DirectoryName) => Promise<string[]>} list Returns file names.
 * @property {(directory: DirectoryName, name: string) => Promise<void>} remove Ignores a missing file.
 * @property {(directory: DirectoryName) => Promise<void>} clear
 * @property {() => Promise<void>} clearCache Removes exports, videos and all temporary files.
 * @property {(uri: string) => Promise<FileReader>} openReader
 * @property {(uri: string) => Promise<FileWriter>} openWriter Takes an existing, empty file.
 *
 * @typedef {object} FileReader
 * @property {number} size
 * @property {(byteCount: number) => Promise<Uint8Array>} read Returns fewer bytes only at the end.
 * @property {() => Promise<void>} close
 *
 * @typedef {{write: (bytes: Uint8Array) => Promise<void>, close: () => Promise<void>}} FileWriter
 */

/**
 * Files outside the app. A cancelled picker resolves with null.
 * @typedef {object} Documents
 * @property {() => Promise<{uri: string, name: string, size: number} | null>} pickFile
 * @property {(name: string, mimeType: string) => Promise<string | null>} createFileInPickedDirectory
 * @property {(uri: string) => Promise<void>} removeFile
 * @property {() => Promise<void>} removePickedFiles Deletes the temporary copies that pickFile made.
 */

/**
 * AES-256-GCM. A sealed value is a 12-byte nonce, the ciphertext and a 16-byte tag.
 * @typedef {object} Cipher
 * @property {(byteCount: number) => Uint8Array} getRandomBytes
 * @property {(key: Uint8Array, plaintext: Uint8Array, additionalData: Uint8Array) => Promise<Uint8Array>} encrypt
 * @property {(key: Uint8Array, sealed: Uint8Array, additionalData: Uint8Array) => Promise<Uint8Array>} decrypt
 *   Rejects when authentication fails.
 * @property {(password: string, salt: Uint8Array, cost: {N: number, r: number, p: number},
 *   onProgress?: (fraction: number) => void) => Promise<Uint8Array>} deriveKey scrypt, 32 bytes.
 */

/**
 * @typedef {object} ShareSheet
 * @property {(uri: string, options: {mimeType: string, title: string}) => Promise<void>} shareFile
 *   A cancelled sheet resolves like a completed one.
 */

/**
 * @typedef {object} Printer
 * @property {(job: {html: string, paperSize: 'a4' | 'letter', marginPoints: number}) => Promise<string>} printToFile
 *   Applies the page margins, and returns the URI of a temporary PDF.
 */

/**
 * Each function returns the URIs of temporary JPEG files without metadata; none after a cancel.
 * @typedef {object} PhotoPicker
 * @property {() => Promise<Permission>} getCameraPermission
 * @property {() => Promise<string[]>} takePhoto Asks for the permission; returns none on denial.
 * @property {(limit: number) => Promise<string[]>} pickPhotos limit is at least 1.
 * @property {() => Promise<string[]>} getPendingPhotos The result of a picker during which Android
 *   destroyed the app.
 */

/**
 * @typedef {object} SecureStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} Connectivity
 * @property {() => Promise<boolean>} isConnected
 * @property {(listener: (isConnected: boolean) => void) => Unsubscribe} subscribe
 */

/**
 * Local notifications. time is HH:mm, and weekdays are ISO weekdays.
 * @typedef {object} Notifier
 * @property {() => Promise<Permission>} permission
 * @property {(channelName: string) => Promise<Permission>} requestPermission
 * @property {(id: string, time: string, weekdays: number[], options: ScheduleOptions) => Promise<void>} schedule
 *   Replaces the schedule of id.
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<string[]>} listScheduledIds
 * @property {() => Promise<void>} dismissDelivered
 * @property {(listener: () => void) => Unsubscribe} subscribeToTaps Also reports, once, a tap that
 *   preceded the subscription.
 *
 * @typedef {object} ScheduleOptions
 * @property {string} title
 * @property {string} body
 * @property {string} channelName The name of the Android notification channel.
 * @property {string | null} skipDate Today's date when nothing may be delivered today.
 */

/**
 * @typedef {object} Authenticator
 * @property {() => Promise<boolean>} isAvailable False when the phone has no passcode.
 * @property {(prompt: {message: string, cancelLabel: string}) => Promise<'success' | 'cancelled' | 'failed'>} authenticate
 */
