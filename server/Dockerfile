FROM python:3.11-slim AS build
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY pyproject.toml poetry.toml poetry.lock ./
RUN poetry install --only main --no-root --compile
COPY src ./src
RUN poetry build --format wheel && .venv/bin/pip install --no-deps dist/*.whl

FROM python:3.11-slim
RUN useradd --uid 10001 safelight
COPY --from=build /app/.venv /app/.venv
ENV PATH="/app/.venv/bin:$PATH"
USER 10001
EXPOSE 8000
CMD ["uvicorn", "--factory", "safelight.main:create_app", "--host", "0.0.0.0"]
