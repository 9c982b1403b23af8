import { useEffect, useState } from 'react'

/** Returns the latest `value` that stayed unchanged for `delayMs`. */
export const useDebouncedValue = <Value>(value: Value, delayMs: number): Value => {
  const [debouncedValue, setDebouncedValue] = useState(value)

  useEffect(() => {
    if (value === debouncedValue) return undefined

    const timeout = setTimeout(() => setDebouncedValue(value), delayMs)
    return () => clearTimeout(timeout)
  }, [value, debouncedValue, delayMs])

  return debouncedValue
}
