"""Dependency state for load balancers and the app's reachability probe."""
