export * from './SettingsProvider';
