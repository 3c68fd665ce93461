export interface NativeCheck {
  name: string;
  findProblems(projectRoot: string): string[];
}
