export const PLACE_AND_TRADE_WORDS = '';
