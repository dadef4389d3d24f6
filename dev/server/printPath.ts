export const PRINT_PATH = '/print';
