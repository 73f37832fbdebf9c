{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Параметры НИС{% endblock %}
{% block subtitle %}Калькулятор берёт параметры последнего наступившего года.{% endblock %}
{% block actions %}{{ ui::add_link("/back-office/scheme-params/new", "Добавить год") }}{% endblock %}

{% block content %}
{% if rows.is_empty() %}
  {{ ui::empty_state("calculator", "Параметры не заданы", "Без них калькулятор в приложении не работает. Добавьте накопительный взнос за текущий год.") }}
{% else %}
  {% if current_year.is_none() %}
    {% call ui::notice("warning") %}Ни один из этих годов ещё не наступил, поэтому калькулятор в приложении не работает. Добавьте текущий год.{% endcall %}
  {% endif %}
  <div class="card table-card">
    <table>
      <thead>
        <tr>
          <th>Год</th>
          <th class="numeric">Накопительный взнос</th>
          <th class="numeric">Предельный возраст</th>
          <th class="numeric">Право на заём через</th>
        </tr>
      </thead>
      <tbody>
        {% for params in rows %}
          <tr>
            <td>
              <div class="row">
                <a class="row-link" href="/back-office/scheme-params/{{ params.year }}/edit">{{ params.year }} год</a>
                {% if current_year.as_ref() == Some(params.year) %}{{ ui::badge("Действует", "success") }}{% endif %}
              </div>
              {% if params.origin == RecordOrigin::DailyJob %}<span class="secondary">Обновляется ежедневно</span>{% endif %}
            </td>
            <td class="numeric" data-label="Накопительный взнос"><strong>{{ params.annual_contribution_rub|rubles }}</strong></td>
            <td class="numeric" data-label="Предельный возраст">{{ params.max_age_years|plural("год", "года", "лет") }}</td>
            <td class="numeric" data-label="Право на заём через">{{ params.min_membership_years|plural("год", "года", "лет") }}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% endif %}
{% endblock %}
