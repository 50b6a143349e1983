export interface ClickPlayer {
  playClick(): void;
}
