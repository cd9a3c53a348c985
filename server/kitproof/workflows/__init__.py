"""The services and views of requests whose effects span several apps. Each calls those effects by name.

It has no models. Its tests are in the app whose resource the request changes.
"""
