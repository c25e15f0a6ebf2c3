/** Collects Skia objects and frees them together. CanvasKit never frees one by garbage collection. */
export class DisposalScope {
  private readonly objects: { dispose(): void }[] = [];

  add<SkiaObject extends { dispose(): void }>(object: SkiaObject): SkiaObject {
    this.objects.push(object);
    return object;
  }

  dispose(): void {
    for (const object of this.objects.splice(0)) object.dispose();
  }
}

/** Runs `operation`, then frees whatever it added to the scope. */
export function runInScope<Result>(operation: (scope: DisposalScope) => Result): Result {
  const scope = new DisposalScope();
  try {
    return operation(scope);
  } finally {
    scope.dispose();
  }
}
