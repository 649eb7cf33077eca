export const TEST_PASSWORD = 'keelmark-demo';
export const STAFF_EMAIL = 'staff@keelmark.test';
