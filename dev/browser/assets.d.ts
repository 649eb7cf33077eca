declare module '*.ttf' {
  const uri: string;
  export default uri;
}
