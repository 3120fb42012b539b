export interface LocalNotice {
  title: string;
  body: string;
}
