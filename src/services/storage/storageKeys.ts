export const VERSION_KEY = "version";
export const SETTINGS_KEY = "settings";
export const SYNC_KEY = "sync";
export const WIDGET_SNAPSHOT_KEY = "widget-snapshot";
export const RUN_PREFIX = "run:";
export const ANNOTATION_PREFIX = "annotation:";
