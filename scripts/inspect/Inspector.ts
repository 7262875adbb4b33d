/** Returns the JSON value to print. Throws for a file that the app would refuse. */
export type Inspector = (text: string, options: { altitudeUnit?: string }) => Promise<unknown>;
