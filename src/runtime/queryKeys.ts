/** The start of the key of every track query. The recorder and hooks/data/tracks both write tracks. */
export const TRACKS_QUERY_KEY = ['tracks'];
