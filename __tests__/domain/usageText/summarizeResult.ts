function summarizeLimit(limit) {
  return (
    limit && {
      pct: limit.pct,
      resetsAt:
        limit.resetsAt &&
        new Date(limit.resetsAt).toISOString().replace('.000', ''),
    }
  );
}

/** Converts a parse result to the form of a case's `expected`. */
export function summarizeResult(result) {
  if (!result.ok) {
    return { error: result.error };
  }
  if (result.warnings.length > 0) {
    return { warning: result.warnings[0] };
  }
  return {
    session: summarizeLimit(result.session),
    weekly: summarizeLimit(result.weekly),
    models: result.models,
  };
}
