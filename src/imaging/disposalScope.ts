/** Registers a Skia object for disposal at the end of the scope, and returns it. */
export type Track = <Resource extends { dispose(): void }>(resource: Resource) => Resource;

/** Runs `operation`, then disposes every object that it passed to `track`, also after an error. */
export async function withDisposalScope<Result>(
  operation: (track: Track) => Result | Promise<Result>,
): Promise<Result> {
  const resources: { dispose(): void }[] = [];
  try {
    return await operation(resource => {
      resources.push(resource);
      return resource;
    });
  } finally {
    resources.reverse().forEach(resource => resource.dispose());
  }
}
