import type { Services } from '@/services/Services';

export async function importDemoAirspace(_services: Services): Promise<void> {}
