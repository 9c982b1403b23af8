import { Component, type PropsWithChildren, type ReactNode } from 'react'

import { logError } from '@/utils/logger'

interface ErrorBoundaryProps extends PropsWithChildren {
  /** `onReset` mounts `children` again. */
  renderFallback: (onReset: () => void) => ReactNode
}

interface ErrorBoundaryState {
  hasError: boolean
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true }
  }

  componentDidCatch(error: unknown): void {
    logError('Rendering failed', error)
  }

  render(): ReactNode {
    const { renderFallback, children } = this.props
    return this.state.hasError ? renderFallback(() => this.setState({ hasError: false })) : children
  }
}
