def test_migrations_match_the_models(app):

    result = app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, result.output
