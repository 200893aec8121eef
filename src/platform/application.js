export const APPLICATION_ID = 'app.larch.notes';
