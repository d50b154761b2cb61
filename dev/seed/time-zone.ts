export const TIME_ZONE = 'Asia/Kolkata';
