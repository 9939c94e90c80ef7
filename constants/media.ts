import type { Category, MediaType } from '@/lib/api.gen';

export const MEDIA_TYPES: readonly MediaType[] = ['movie', 'tv', 'album', 'game', 'book'];
export const CATEGORIES: readonly Category[] = ['movie', 'tv', 'music', 'game', 'book'];

export const categoryByMediaType: Record<MediaType, Category> = {
  movie: 'movie',
  tv: 'tv',
  album: 'music',
  game: 'game',
  book: 'book',
};

export const mediaTypeByCategory: Record<Category, MediaType> = {
  movie: 'movie',
  tv: 'tv',
  music: 'album',
  game: 'game',
  book: 'book',
};

export const mediaTypeIcons = {
  movie: 'film',
  tv: 'tv',
  album: 'musical-notes',
  game: 'game-controller',
  book: 'book',
} as const satisfies Record<MediaType, string>;
