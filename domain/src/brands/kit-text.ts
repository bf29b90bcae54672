import type { Product } from './schemas';

/** Splits what a user typed into distinct hashtags; spaces, commas and `#` all separate them. */
export function parseHashtags(text: string): string[] {
  const words = text.split(/[\s,，、#＃]+/).filter((word) => word !== '');
  return [...new Set(words)].map((word) => `#${word}`);
}

export function formatHashtags(hashtags: string[]): string {
  return hashtags.join(' ');
}

export function formatProductText({ name, description }: Product): string {
  return description === '' ? name : `${name}\n${description}`;
}
