/** The name under which app.json declares the widget on both platforms. */
export const WIDGET_NAME = "CreditsWidget";
